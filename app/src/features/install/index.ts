export { InstallRow } from './install-row';
export { NewVersionNotice } from './new-version-notice';
export { StorageNotice } from './storage-notice';
