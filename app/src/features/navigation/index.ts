export { TabsLayout } from './tabs-layout';
