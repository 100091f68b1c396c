// Pictures for the sample collection, drawn here so that none is anyone's photograph.
import sharp from "sharp";

const wheel = (x, y, r) =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="#22201f"/><circle cx="${x}" cy="${y}" r="${r * 0.58}" fill="#e9e2d4"/><circle cx="${x}" cy="${y}" r="${r * 0.2}" fill="#77726a"/>`;

const SHAPES = {
  car: (paint) =>
    `<path d="M140 272q0-34 52-40l58-6 40-42h72q30 4 56 44l34 10q12 8 10 46H146z" fill="${paint}"/>
     <path d="M266 226l30-32h26v32zM330 194h30q20 6 38 32h-68z" fill="#dcebf2"/>${wheel(204, 284, 30)}${wheel(400, 284, 30)}`,
  boat: (paint) =>
    `<rect y="268" width="600" height="140" fill="#4d87a8"/><path d="M128 222l330 14-6 46H186q-40-16-58-60z" fill="${paint}"/>
     <path d="M164 268h290l-2 14H186z" fill="#f4efe4"/><path d="M262 228l24-34 8 2-14 33z" fill="#dcebf2"/>
     <path d="M446 236l14-58" stroke="#5b4630" stroke-width="3"/><path d="M460 178l-38 6 33 16z" fill="#c8382d"/>`,
  motorcycle: (paint) =>
    `${wheel(200, 268, 48)}${wheel(400, 268, 48)}<path d="M200 268l62-62h100l38 62M362 206l-12-42h-26" fill="none" stroke="#55524d" stroke-width="9"/>
     <rect x="268" y="224" width="72" height="52" rx="10" fill="#9a968e"/><path d="M278 204q8-30 44-28t38 30z" fill="${paint}"/>
     <rect x="204" y="190" width="76" height="16" rx="8" fill="#22201f"/>`,
  airplane: (paint) =>
    `<path d="M140 180l24 0 30 52 130-26h70l52 20v34l-120 14-170-20z" fill="${paint}"/><rect x="290" y="194" width="116" height="12" rx="6" fill="#d9a514"/>
     <path d="M336 212h52l18 20h-70z" fill="#dcebf2"/><path d="M452 200v86M380 266l10 32" stroke="#3a3632" stroke-width="5"/>${wheel(390, 298, 16)}`,
  tractor: (paint) =>
    `<rect x="250" y="200" width="170" height="62" rx="14" fill="${paint}"/><path d="M380 200v-46M280 200l-24-30" stroke="#3a3632" stroke-width="8"/>
     ${wheel(222, 250, 64)}${wheel(402, 282, 32)}`,
};

export const drawing = (type, paint, sky = "#cfe3ec", ground = "#b9b29f") =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" viewBox="0 0 600 400">
       <rect width="600" height="400" fill="${sky}"/><path d="M0 250q150-70 300-20t300-30v200H0z" fill="#8fae86"/>
       <rect y="300" width="600" height="100" fill="${ground}"/>${SHAPES[type](paint)}</svg>`,
    ),
  )
    .jpeg()
    .toBuffer();

/** A typed page with a letterhead. */
export function drawnPage(heading, tint = "#fdfcf8") {
  const lines = [360, 300, 340, 220, 350, 280, 160].map(
    (width, index) =>
      `<rect x="40" y="${140 + index * 34}" width="${width}" height="9" rx="4" fill="#00000022"/>`,
  );
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="880" height="1240" viewBox="0 0 440 620">
       <rect width="440" height="620" fill="${tint}"/>
       <text x="40" y="96" font-family="serif" font-size="26" fill="#3a3632">${heading}</text>${lines.join("")}</svg>`,
    ),
  )
    .jpeg()
    .toBuffer();
}
