import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Text } from '~/components/ui/text';
import { drawLogo } from '~/lib/graphics/logo';
import { colors } from '~/lib/theme';

export function Wordmark() {
  return (
    <Text variant="display" color="primary" maxFontSizeMultiplier={1.2}>
      Lozana
    </Text>
  );
}

export function AppIcon() {
  return (
    <View aria-hidden className="rounded-3xl bg-primary p-3">
      <SvgXml xml={drawLogo(colors.background).source} width={56} height={56} />
    </View>
  );
}
