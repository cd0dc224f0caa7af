// Renders every launcher, launch-screen and web icon from src/assets/icon.svg.
// Needs rsvg-convert (librsvg). Run it after changing the drawing.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';

const SIDE = 108;
const ANDROID = 'android/shared/src/main/res';
const IOS = 'ios/PrayerDayPlanner/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const source = readFileSync('src/assets/icon.svg', 'utf8');
const drawing = source.replace(/<\/?svg[^>]*>/g, '');

/** The drawing with a margin around it, round corners and extra CSS. */
function variant({margin = 0, radius = 0, css = ''}) {
  const [from, side] = [-margin, SIDE + 2 * margin];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${from} ${from} ${side} ${side}">
  <style>${css}</style>
  <clipPath id="shape"><rect x="${from}" y="${from}" width="${side}" height="${side}" rx="${radius}"/></clipPath>
  <g clip-path="url(#shape)">${drawing}</g>
</svg>
`;
}

function write(path, content) {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, content);
}

function render(path, input, pixels, options = []) {
  const size = ['-w', `${pixels}`, '-h', `${pixels}`];
  write(path, execFileSync('rsvg-convert', [...size, ...options], {input}));
}

// A launcher shows the middle two thirds of an adaptive icon's layers.
const ADAPTIVE_MARGIN = SIDE / 4;
const rounded = variant({radius: 24});
const layer = hidden =>
  variant({margin: ADAPTIVE_MARGIN, css: `#${hidden} {display: none}`});
const silhouette = variant({
  margin: -12,
  css: '#ground {display: none} #niche, #prayers {fill: white}',
});

for (const [density, scale] of Object.entries(DENSITIES)) {
  const mipmap = `${ANDROID}/mipmap-${density}/ic_launcher`;
  render(`${mipmap}.png`, rounded, 48 * scale);
  render(`${mipmap}_foreground.png`, layer('ground'), SIDE * scale);
  render(`${mipmap}_background.png`, layer('mark'), SIDE * scale);
  const drawable = `${ANDROID}/drawable-${density}`;
  render(`${drawable}/ic_notification.png`, silhouette, 24 * scale);
}

// An opaque picture is written without the alpha channel that Apple refuses.
render(`${IOS}/AppIcon.appiconset/icon.png`, source, 1024, ['-b', 'white']);
for (const scale of [2, 3]) {
  render(`${IOS}/LaunchMark.imageset/mark@${scale}x.png`, rounded, 96 * scale);
}

write('web/public/icon.svg', rounded);
for (const pixels of [192, 512]) {
  render(`web/public/icon-${pixels}.png`, source, pixels);
}
