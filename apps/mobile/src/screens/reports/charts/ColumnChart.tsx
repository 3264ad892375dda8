import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { CARD_INSET, useWidth } from "../useWidth";
import { type ChartProps, fitsLabels } from "./columns";
import { DenseColumns } from "./DenseColumns";
import { LabelledColumns } from "./LabelledColumns";

/** A column for each period: each with its own figures while they fit, and otherwise against a scale. */
export function ColumnChart({
  plotHeight = 140,
  ...chart
}: Omit<ChartProps, "width" | "plotHeight"> & { plotHeight?: number }): ReactElement {
  const [width, onLayout] = useWidth(CARD_INSET);
  const { fontScale } = useWindowDimensions();
  const { columns, title } = chart;
  const Columns = fitsLabels(columns.length, width, fontScale) ? LabelledColumns : DenseColumns;
  return (
    <View role="group" aria-label={title} onLayout={onLayout}>
      <Columns
        key={`${columns[0]?.from} ${columns.length}`}
        {...chart}
        plotHeight={plotHeight}
        width={width}
      />
    </View>
  );
}
