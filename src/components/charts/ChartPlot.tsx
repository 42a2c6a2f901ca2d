import { memo, type ReactElement } from 'react';
import Svg, { Polygon } from 'react-native-svg';

import { useSeriesColor } from '@/theme/seriesColors';
import { useColors } from '@/theme/useTheme';

import { ChartAxes } from './ChartAxes';
import { listSeries, type ChartForecast } from './chartData';
import { ChartLines } from './ChartLines';
import { ChartMarker } from './ChartMarker';
import { convertToPoint, PLOT_BOTTOM, type ChartLayerProps, type ChartScale } from './chartScale';
import { SeriesLabels } from './SeriesLabels';

/** LineChart's own band always starts in the first column, and is drawn again for each line. */
function ForecastBand({ forecast, scale }: { forecast: ChartForecast; scale: ChartScale }): ReactElement {
  const { accent } = useColors();
  const outline = [...forecast.upperBounds, ...[...forecast.lowerBounds].reverse()];
  const points = outline.map((dayValue) => convertToPoint(scale, dayValue));
  return (
    <Svg width={scale.plotWidth} height={PLOT_BOTTOM}>
      <Polygon points={points.map(({ x, y }) => `${x},${y}`).join(' ')} fill={accent} fillOpacity={0.14} />
    </Svg>
  );
}

/** Everything that does not depend on the selected day. It is memoized, so a drag does not render it again. */
export const ChartPlot = memo(function ChartPlot({ data, scale }: ChartLayerProps): ReactElement {
  const getSeriesColor = useSeriesColor();
  const forecastEnd = data.forecast?.line.at(-1);
  return (
    <>
      <ChartAxes data={data} scale={scale} />
      {data.forecast && <ForecastBand forecast={data.forecast} scale={scale} />}
      <ChartLines data={data} scale={scale} />
      {forecastEnd && <ChartMarker shape="ring" color={getSeriesColor(0)} point={convertToPoint(scale, forecastEnd)} />}
      {listSeries(data).flatMap(({ photoEstimates }, index) =>
        photoEstimates.map((estimate) => (
          <ChartMarker
            key={`${index}:${estimate.day}`}
            shape="diamond"
            color={getSeriesColor(index)}
            point={convertToPoint(scale, estimate)}
          />
        )),
      )}
      <SeriesLabels data={data} scale={scale} />
    </>
  );
});
