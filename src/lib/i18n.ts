import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import common from "@/locales/ko/common.json";
import home from "@/locales/ko/home.json";
import course from "@/locales/ko/course.json";
import library from "@/locales/ko/library.json";
import expression from "@/locales/ko/expression.json";
import favorites from "@/locales/ko/favorites.json";
import search from "@/locales/ko/search.json";
import player from "@/locales/ko/player.json";
import lab from "@/locales/ko/lab.json";
import verbs from "@/locales/ko/verbs.json";
import quiz from "@/locales/ko/quiz.json";
import missions from "@/locales/ko/missions.json";
import review from "@/locales/ko/review.json";
import stats from "@/locales/ko/stats.json";
import settings from "@/locales/ko/settings.json";
import backup from "@/locales/ko/backup.json";
import reminders from "@/locales/ko/reminders.json";
import records from "@/locales/ko/records.json";
import unlock from "@/locales/ko/unlock.json";
import about from "@/locales/ko/about.json";
import errors from "@/locales/ko/errors.json";

const ko = {
  common,
  home,
  course,
  library,
  expression,
  favorites,
  search,
  player,
  lab,
  verbs,
  quiz,
  missions,
  review,
  stats,
  settings,
  backup,
  reminders,
  records,
  unlock,
  about,
  errors,
};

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
