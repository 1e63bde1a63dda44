export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {sm: 6, md: 10, lg: 18, full: 999};

export const targetSizes = {
  standard: 48,
  /** Log dip, Save and Check out. */
  primary: 56,
};
