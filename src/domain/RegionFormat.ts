/** Conventions of the phone's region, which apply in every app language. */
export interface RegionFormat {
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
}
