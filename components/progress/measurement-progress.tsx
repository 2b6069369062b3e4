import { useContext, useState } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Badge } from '~/components/ui/badge';
import { Card } from '~/components/ui/card';
import { Text } from '~/components/ui/text';
import { CHART_HEIGHT, drawLineChart } from '~/lib/graphics/line-chart';
import { useLocalizer } from '~/lib/localizer-context';
import { TextScaleContext } from '~/lib/text-size';
import { fonts } from '~/lib/theme';
import type { Series } from '~/models/progress';
import { describeSeries } from '~/services/describe/summaries';

function ChartCard({ series }: { series: Series }) {
  const localizer = useLocalizer();
  const { formatNumber: formatValue, formatShortDate: formatDate } = localizer;
  const fontSize = 13 * useContext(TextScaleContext);
  const [width, setWidth] = useState(0);
  const { label, range, change } = describeSeries(series, localizer);
  const description = series.points
    .map(({ date, value }) => `${formatDate(date)}: ${formatValue(value)}`)
    .join('; ');

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <Text variant="label">{label}</Text>
          <Text variant="small">{range}</Text>
        </View>
        <Text variant="display" color="primary">
          {change}
        </Text>
      </View>
      <View
        role="img"
        accessible
        aria-label={description}
        style={{ height: CHART_HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <SvgXml
            xml={
              drawLineChart(series.points, {
                width,
                fontFamily: fonts.regular,
                fontSize,
                formatValue,
                formatDate,
              }).source
            }
            width={width}
            height={CHART_HEIGHT}
          />
        )}
      </View>
    </Card>
  );
}

function SeriesRow({ series, onSelect }: { series: Series; onSelect: () => void }) {
  const { label, range, change } = describeSeries(series, useLocalizer());
  return (
    <Card
      onPress={change === null ? undefined : onSelect}
      className="flex-row flex-wrap items-center gap-x-3 gap-y-1"
    >
      <Text variant="label" className="max-w-full grow">
        {label}
      </Text>
      <Text variant={change === null ? 'body' : 'small'}>{range}</Text>
      {change !== null && <Badge tone="primary" label={change} />}
    </Card>
  );
}

/** Every measurement's change. One at a time is open as a chart. */
export function MeasurementProgress({ measurements }: { measurements: Series[] }) {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const chartable = measurements.filter((series) => series.change !== null);
  const charted = chartable.find((series) => series.key === selectedKey) ?? chartable[0];
  return measurements.map((series) =>
    series === charted ? (
      <ChartCard key={series.key} series={series} />
    ) : (
      <SeriesRow key={series.key} series={series} onSelect={() => setSelectedKey(series.key)} />
    ),
  );
}
