export { CouponRow } from './CouponRow';
