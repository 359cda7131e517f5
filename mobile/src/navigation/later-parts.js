/*
 * All that the first card does not need. A browser fetches it as one file, and each part
 * runs when it is first used. A file for each would not do: Expo loads whatever two such
 * files share before anything else.
 */

export { WantedNearby } from '../components/listing/WantedNearby';
export { AreaChooser } from '../components/location/AreaChooser';
export { HomePicker } from '../components/location/HomePicker';
export { ConfirmSheet } from '../components/ui/ConfirmSheet';
export { AccountScreen } from '../screens/AccountScreen';
export { AdminConsoleScreen } from '../screens/AdminConsoleScreen';
export { AwayScreen } from '../screens/AwayScreen';
export { BlocksScreen } from '../screens/BlocksScreen';
export { BookingDetailScreen } from '../screens/BookingDetailScreen';
export { BookingsScreen } from '../screens/BookingsScreen';
export { ChatScreen } from '../screens/ChatScreen';
export { ClaimFormScreen } from '../screens/ClaimFormScreen';
export { ClaimStatusScreen } from '../screens/ClaimStatusScreen';
export { EarningsScreen } from '../screens/EarningsScreen';
export { EditProfileScreen } from '../screens/EditProfileScreen';
export { GivenCodeScreen } from '../screens/GivenCodeScreen';
export {
  GuideScreen,
  GuideScreen as VisitorGuideScreen,
} from '../screens/GuideScreen';
export { InboxScreen } from '../screens/InboxScreen';
export { ItemDetailScreen } from '../screens/ItemDetailScreen';
export { ListSeveralScreen } from '../screens/ListSeveralScreen';
export { MemberScreen } from '../screens/MemberScreen';
export { MyItemsScreen } from '../screens/MyItemsScreen';
export { NoticesScreen } from '../screens/NoticesScreen';
export { PasswordResetScreen } from '../screens/PasswordResetScreen';
export { PhoneSignInScreen } from '../screens/PhoneSignInScreen';
export { ProfileScreen } from '../screens/ProfileScreen';
export { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
export { RequestFormScreen } from '../screens/RequestFormScreen';
export { ResultsMapScreen } from '../screens/ResultsMapScreen';
export { ReviewFormScreen } from '../screens/ReviewFormScreen';
export { SavedScreen } from '../screens/SavedScreen';
export { SearchScreen } from '../screens/SearchScreen';
export { EditItemScreen, UploadItemScreen } from '../screens/UploadItemScreen';
export { WelcomeScreen } from '../screens/WelcomeScreen';
export { SignedInServices } from './SignedInServices';
