export { EditGroupScreen, NewGroupScreen } from './group-editor';
export { GroupsScreen } from './groups-screen';
