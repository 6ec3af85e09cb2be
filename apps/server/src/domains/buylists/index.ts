export { readBuylist, setBuylistSlot } from './buylists';
export { bringCard, forgetOnMyWaysOf, readBringing } from './onMyWay';
