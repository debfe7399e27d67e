import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { G, Line, Rect, Svg } from "react-native-svg";
import AppText from "@/src/lib/components/app-text";
import { formatWeekday } from "@/src/lib/components/format-weekday";
import WeekdayLabel from "@/src/lib/components/weekday-label";
import { useColors } from "@/src/lib/contexts/colors-context";
import { getWholeMinutes } from "@/src/lib/rules/study-history";
import { isGoalMet } from "@/src/lib/rules/study-time";
import type { DayLog } from "@/src/lib/schemas/records";
import { TEXT_STYLES, type ColorName } from "@/src/lib/theme";

export const GOAL_LINE_DASH = "3 3";

const PLOT_HEIGHT = 128;
const MAX_BAR_HEIGHT = 108;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH = 15;
const VALUE_GAP = 3;

type BarState = "zero" | "belowGoal" | "goalMet";
type Bar = { date: string; minutes: number; height: number; state: BarState };

const BAR_COLORS: Record<BarState, { fill: ColorName; stroke: ColorName }> = {
  zero: { fill: "border", stroke: "border" },
  belowGoal: { fill: "primaryContainer", stroke: "primary" },
  goalMet: { fill: "primary", stroke: "primary" },
};

function getBarState(studySeconds: number, goalMinutes: number): BarState {
  if (studySeconds === 0) return "zero";
  return isGoalMet(studySeconds, goalMinutes) ? "goalMet" : "belowGoal";
}

/** Returns the height of a value above the baseline: over its bar, or over a goal line that would cross it. */
function getValueOffset(barHeight: number, goalHeight: number): number {
  const valueTop = barHeight + VALUE_GAP + TEXT_STYLES.label.lineHeight;
  return VALUE_GAP + (goalHeight < valueTop ? Math.max(barHeight, goalHeight) : barHeight);
}

type DayColumnProps = { bar: Bar; goalHeight: number; isToday: boolean };

/** The text over and under one bar, which a screen reader reads as one element. */
function DayColumn({ bar, goalHeight, isToday }: DayColumnProps): ReactNode {
  const { t } = useTranslation();
  const date = parseISO(bar.date);
  const label = t(bar.state === "goalMet" ? "stats.chart.dayWithGoalMet" : "stats.chart.day", {
    month: date.getMonth() + 1,
    day: date.getDate(),
    weekday: formatWeekday(bar.date),
    minutes: bar.minutes,
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <View style={[styles.value, { paddingBottom: getValueOffset(bar.height, goalHeight) }]}>
        {bar.minutes > 0 && (
          <AppText
            variant="label"
            color={isToday ? "text" : "textTertiary"}
            isBold={isToday}
            maxFontSizeMultiplier={1}
          >
            {bar.minutes}
          </AppText>
        )}
      </View>
      <WeekdayLabel date={bar.date} isToday={isToday} />
    </View>
  );
}

type Props = {
  /** One log per day, ending today. */
  dayLogs: DayLog[];
  goalMinutes: number;
};

export default function MinutesChart({ dayLogs, goalMinutes }: Props): ReactNode {
  const colors = useColors();
  const goalSeconds = goalMinutes * 60;
  const maxSeconds = Math.max(goalSeconds, ...dayLogs.map((dayLog) => dayLog.studySeconds));
  const baselineY = PLOT_HEIGHT - 1;
  const goalHeight = (goalSeconds / maxSeconds) * MAX_BAR_HEIGHT;
  const goalY = baselineY - goalHeight;
  const bars = dayLogs.map(({ date, studySeconds }): Bar => ({
    date,
    minutes: getWholeMinutes(studySeconds),
    height: Math.max((studySeconds / maxSeconds) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
    state: getBarState(studySeconds, goalMinutes),
  }));
  return (
    <View style={styles.chart}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          <Line
            x1="0"
            x2="100%"
            y1={goalY}
            y2={goalY}
            stroke={colors.outline}
            strokeDasharray={GOAL_LINE_DASH}
          />
          <G transform={`translate(${-BAR_WIDTH / 2} 0)`}>
            {bars.map(({ date, height, state }, index) => (
              <Rect
                key={date}
                x={`${((index + 0.5) / bars.length) * 100}%`}
                y={baselineY - height}
                width={BAR_WIDTH}
                height={height}
                rx={Math.min(5, height / 2)}
                fill={colors[BAR_COLORS[state].fill]}
                stroke={colors[BAR_COLORS[state].stroke]}
              />
            ))}
          </G>
        </Svg>
      </View>
      {bars.map((bar, index) => (
        <DayColumn
          key={bar.date}
          bar={bar}
          goalHeight={goalHeight}
          isToday={index === bars.length - 1}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row" },
  column: { flex: 1, alignItems: "center" },
  value: { width: 32, height: PLOT_HEIGHT, alignItems: "center", justifyContent: "flex-end" },
});
