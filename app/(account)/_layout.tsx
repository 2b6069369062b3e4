export { AccountNavigator as default } from '~/components/shell/navigators';

/** Puts Home under any screen that is opened by a link. */
export const unstable_settings = { anchor: 'index' };
