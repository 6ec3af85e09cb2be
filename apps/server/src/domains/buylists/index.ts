export { readBuylist, setBuylistSlot } from './buylists';
export { bringCard, readBringing } from './onMyWay';
export { forgetOnMyWaysOf } from './queries';
