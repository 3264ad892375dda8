import { useWindowDimensions } from "react-native";

import { space } from "../theme";

const TABLET_SHORT_EDGE = 600;

export interface Layout {
  width: number;
  height: number;
  isTablet: boolean;
  /** A tablet in landscape, which has the full sidebar instead of the rail. */
  isWide: boolean;
  /** The width that a tab has beside the sidebar or rail. */
  contentWidth: number;
  gutter: number;
  gap: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_SHORT_EDGE;
  const isWide = isTablet && width > height;
  const beside = isWide ? space.sidebar : space.rail;
  return {
    width,
    height,
    isTablet,
    isWide,
    contentWidth: isTablet ? width - beside : width,
    ...(isTablet ? space.tablet : space.phone),
  };
}
