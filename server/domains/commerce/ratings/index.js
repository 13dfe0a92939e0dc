export {
  listModeratedReviews,
  moderateReview,
  MODERATIONS,
} from './moderation.js';
