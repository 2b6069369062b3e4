export { RootNavigator as default, CrashScreen as ErrorBoundary } from '~/components/shell/navigators';
