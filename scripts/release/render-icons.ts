// Usage: npm run icons
// Renders the app, splash, notification and store icons, the logo and the mascot from assets/svgs.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { Resvg } from "@resvg/resvg-js";
import appJson from "@/app.json";

const CANVAS_SIZE = 240;
const MASCOT_POSES = ["celebrating", "listening", "puzzled", "sleeping"];

type Image = { outputPath: string; sizePx: number; markup: string };

function readSvg(name: string): string {
  return readFileSync(`assets/svgs/${name}.svg`, "utf8");
}

/** Returns `svg` as a square element of `size` canvas units, centred horizontally. */
function positionSvg(svg: string, size: number, top = (CANVAS_SIZE - size) / 2): string {
  const left = (CANVAS_SIZE - size) / 2;
  return svg.replace("<svg ", `<svg x="${left}" y="${top}" width="${size}" height="${size}" `);
}

function clipToCircle(markup: string): string {
  const radius = CANVAS_SIZE / 2;
  const circle = `<circle cx="${radius}" cy="${radius}" r="${radius}"/>`;
  return `<clipPath id="circle">${circle}</clipPath><g clip-path="url(#circle)">${markup}</g>`;
}

function listImages(): Image[] {
  const iconSvg = readSvg("app-icon");
  const foregroundSvg = iconSvg.replace(/<g id="background">.*?<\/g>/, "");
  const monochromeSvg = readSvg("app-icon-monochrome");
  const icon = positionSvg(iconSvg, CANVAS_SIZE);
  const { backgroundColor } = appJson.expo.android.adaptiveIcon;
  const background = `<rect width="100%" height="100%" fill="${backgroundColor}"/>`;
  return [
    { outputPath: "assets/images/icon.png", sizePx: 1024, markup: icon },
    { outputPath: "fastlane/metadata/android/ko-KR/images/icon.png", sizePx: 512, markup: icon },
    {
      outputPath: "assets/images/splash.png",
      sizePx: 1024,
      markup: clipToCircle(background + positionSvg(foregroundSvg, 213, 28)),
    },
    // Launchers show the middle 160 units of an adaptive icon, and at least a circle of 146.
    {
      outputPath: "assets/images/adaptive-icon.png",
      sizePx: 1024,
      markup: positionSvg(foregroundSvg, 142, 60),
    },
    {
      outputPath: "assets/images/adaptive-icon-monochrome.png",
      sizePx: 1024,
      markup: positionSvg(monochromeSvg, 112, 68),
    },
    {
      outputPath: "assets/images/notification-icon.png",
      sizePx: 96,
      markup: positionSvg(monochromeSvg, CANVAS_SIZE),
    },
    // As SVG, each of these would mount 44 to 73 native views. The sizes suit a 3x screen.
    { outputPath: "assets/images/logo.png", sizePx: 132, markup: icon },
    ...MASCOT_POSES.map((pose) => ({
      outputPath: `assets/images/mascot-${pose}.png`,
      sizePx: 720,
      markup: positionSvg(readSvg(`mascot-${pose}`), CANVAS_SIZE),
    })),
  ];
}

function renderImage({ outputPath, sizePx, markup }: Image): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${markup}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: "width", value: sizePx },
    font: { loadSystemFonts: false },
  });
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, renderer.render().asPng());
  console.log(outputPath);
}

listImages().forEach(renderImage);
