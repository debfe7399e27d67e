// Usage: npm run screenshots, then npm run store:images
// Frames screenshots with a caption in the sizes that the stores ask for.
import { readFileSync } from "node:fs";
import { chromium, type Page } from "@playwright/test";
import { findChromium } from "@/dev/chromium/find-chromium";

type Slide = { stateName: string; caption: string; background: string };
type Size = { width: number; height: number };

const SLIDES: Slide[] = [
  { stateName: "player-dialogue", caption: "1분 대화로<br>귀가 트여요", background: "#FFE8F1" },
  { stateName: "home-resume", caption: "오늘 들을 것만<br>골라 드려요", background: "#FFF2D2" },
  {
    stateName: "course-map-fresh",
    caption: "첫인사부터 작별까지<br>30가지 상황",
    background: "#DFF5EC",
  },
  {
    stateName: "player-word-help",
    caption: "모르는 단어는<br>눌러서 바로 확인",
    background: "#E6EDFF",
  },
  { stateName: "lab-all", caption: "r와 rr, 강세까지<br>비교하며 들어요", background: "#FFE8F1" },
  {
    stateName: "mission-incorrect",
    caption: "반말과 존댓말을<br>대화로 익혀요",
    background: "#FFF2D2",
  },
];
const PLAY_IMAGE_DIRECTORY = "fastlane/metadata/android/ko-KR/images";
const STORES = [
  { directory: `${PLAY_IMAGE_DIRECTORY}/phoneScreenshots`, size: { width: 1080, height: 2160 } },
  { directory: "fastlane/screenshots/ko", size: { width: 1290, height: 2796 } },
];
const FEATURE_GRAPHIC_SIZE = { width: 1024, height: 500 };

function readDataUrl(filePath: string, mimeType: string): string {
  return `data:${mimeType};base64,${readFileSync(filePath, "base64")}`;
}

function buildSlideHtml({ stateName, caption, background }: Slide): string {
  const imageUrl = readDataUrl(`screenshots/${stateName}.390.light.png`, "image/png");
  return `<body style="flex-direction: column; background: ${background}">
    <div style="font-size: 8.4vw; text-align: center">${caption}</div>
    <img src="${imageUrl}" style="height: 78vh; border: 1.3vw solid; border-radius: 9vw">`;
}

function buildFeatureGraphicHtml(): string {
  const mascotUrl = readDataUrl("assets/svgs/mascot-listening.svg", "image/svg+xml");
  return `<body style="background: #FFC233">
    <div style="font-size: 80px">귀에쏙 스페인어
      <div style="font-size: 36px">듣기부터 시작하는 멕시코 스페인어</div>
    </div>
    <img src="${mascotUrl}" style="height: 380px">`;
}

async function writeImage(page: Page, html: string, size: Size, outputPath: string): Promise<void> {
  const fontUrl = readDataUrl("assets/fonts/Pretendard-ExtraBold.otf", "font/otf");
  await page.setViewportSize(size);
  await page.setContent(`<style>
    @font-face { font-family: Pretendard; src: url(${fontUrl}) }
    body { display: flex; align-items: center; justify-content: space-evenly; height: 100vh;
      margin: 0; font-family: Pretendard; line-height: 1.28; color: #2A2238 }
  </style>${html}`);
  await page.screenshot({ path: outputPath, quality: 85 });
}

async function writeStoreImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { directory, size } of STORES) {
    for (const [index, slide] of SLIDES.entries()) {
      await writeImage(page, buildSlideHtml(slide), size, `${directory}/${index + 1}.jpg`);
    }
  }
  const featureGraphicPath = `${PLAY_IMAGE_DIRECTORY}/featureGraphic.jpg`;
  await writeImage(page, buildFeatureGraphicHtml(), FEATURE_GRAPHIC_SIZE, featureGraphicPath);
  await browser.close();
}

void writeStoreImages();
