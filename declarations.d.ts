declare module "*.svg" {
  import type { FC } from "react";
  import type { SvgProps } from "react-native-svg";

  const component: FC<SvgProps>;
  export default component;
}

declare module "*.otf" {
  const assetId: number;
  export default assetId;
}

declare module "*.ttf" {
  const assetId: number;
  export default assetId;
}

declare module "*.mp4" {
  const assetId: number;
  export default assetId;
}

declare module "*.png" {
  const assetId: number;
  export default assetId;
}
