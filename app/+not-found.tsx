import { NotFoundScreen } from '~/components/shell/status-screens';

export default function NotFoundRoute() {
  return <NotFoundScreen kind="unknownRoute" />;
}
