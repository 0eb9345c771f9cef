export { ClubScreen } from './club-screen';
export { CreateClubScreen } from './create-club-screen';
export { CurrencyScreen } from './currency-screen';
export { ClubDetailsScreen } from './details-screen';
