import { HomeScreen } from '~/components/home/home-screen';
import { useReturnFromHandover } from '~/components/shell/navigators';

export default function HomeRoute() {
  useReturnFromHandover();
  return <HomeScreen />;
}
