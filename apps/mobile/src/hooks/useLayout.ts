import { useWindowDimensions } from "react-native";

import { space } from "../theme";

const TABLET_SHORT_EDGE = 600;
/** A list of 270 beside a job sheet that is as wide as a phone. */
const TWO_PANES_FROM = 630;

export interface Layout {
  width: number;
  height: number;
  isTablet: boolean;
  /** A tablet in landscape, which has the full sidebar instead of the rail. */
  isWide: boolean;
  /** The width that a tab has beside the sidebar or rail. */
  contentWidth: number;
  /** There is room for a list beside its detail. */
  hasTwoPanes: boolean;
  gutter: number;
  gap: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_SHORT_EDGE;
  const isWide = isTablet && width > height;
  const beside = isWide ? space.sidebar : space.rail;
  const contentWidth = isTablet ? width - beside : width;
  return {
    width,
    height,
    isTablet,
    isWide,
    contentWidth,
    hasTwoPanes: isTablet && contentWidth >= TWO_PANES_FROM,
    ...(isTablet ? space.tablet : space.phone),
  };
}
