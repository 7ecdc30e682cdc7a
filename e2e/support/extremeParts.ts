import type { Profile } from "@bendline/dev/demo/profiles";

export const LONG_NAME = "Cover plate for the left-hand conveyor guard, revision C "
  .repeat(4)
  .slice(0, 200);

export const LONG_FLANGE: Profile = {
  name: LONG_NAME,
  thicknessMm: 1,
  lengthsMm: [10, 2000, 10],
  bendAnglesDeg: [90, 90],
  headingDeg: -90,
};

export const NARROW_OFFSET: Profile = {
  name: "Narrow Z",
  thicknessMm: 2,
  lengthsMm: [40, 6, 40],
  bendAnglesDeg: [90, -90],
};
