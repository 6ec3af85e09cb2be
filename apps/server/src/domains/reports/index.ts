export { readLacked } from './lacked';
export { findVendorShows } from './queries/vendor';
export { exportSales } from './salesCsv';
export { readShowReport } from './showReport';
export { readVendorDay } from './vendorDay';
