export { FeedSection } from './feed-section';
