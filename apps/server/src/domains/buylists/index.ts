export { readBuylist, setBuylistSlot } from './buylists';
export { bringCard, callOffOnMyWays, readBringing } from './onMyWay';
export { forgetOnMyWaysOf } from './queries';
export { replaceBuylistCard } from './replaceCard';
