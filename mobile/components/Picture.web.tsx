// In a browser, expo-image's measuring and its fade each cost a scrolling list frames.
import type { ReactElement } from "react";
import type { PictureProps } from "./Picture";

export const Picture = ({ uri, fit, label, subject }: PictureProps): ReactElement => (
  <img
    key={subject}
    src={uri}
    alt={label}
    decoding="async"
    draggable={false}
    style={{
      position: "absolute",
      inset: 0,
      width: "100%",
      height: "100%",
      objectFit: fit,
      contain: "strict",
    }}
  />
);
