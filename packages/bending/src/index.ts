export * from "./issues";
export type * from "./plan";
export type * from "./records";
