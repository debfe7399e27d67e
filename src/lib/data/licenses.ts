import { licensesSchema, type Licenses } from "@/src/lib/schemas/licenses";

let licenses: Licenses | undefined;

/** Loads the output of `npm run licenses` on first use. */
export function getLicenses(): Licenses {
  licenses ??= licensesSchema.parse(require("@/assets/licenses.json"));
  return licenses;
}
