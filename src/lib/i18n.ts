import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import ko from "@/locales/ko.json";

declare module "i18next" {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- declaration merging
  interface CustomTypeOptions {
    resources: { translation: typeof ko };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "ko",
  resources: { ko: { translation: ko } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
