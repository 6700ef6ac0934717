import sharp from 'sharp';
import {pathTo, RES, XCASSETS} from './project';

const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const picture = file => sharp(pathTo(`${file}.png`));
const square = side => ({width: side, height: side});

test.each([
  ['mipmap', 'ic_launcher', 48],
  ['mipmap', 'ic_launcher_round', 48],
  ['mipmap', 'ic_launcher_background', 108],
  ['mipmap', 'ic_launcher_foreground', 108],
  ['mipmap', 'ic_launcher_monochrome', 108],
  ['drawable', 'launch_logo', 288],
])('Android has %s/%s at every density', async (type, name, dp) => {
  for (const [density, scale] of Object.entries(DENSITIES)) {
    expect(
      await picture(`${RES}/${type}-${density}/${name}`).metadata(),
    ).toMatchObject(square(dp * scale));
  }
});

test.each(['foreground', 'monochrome'])(
  'the %s layer fills the circle that no launcher crops',
  async layer => {
    const alphas = await picture(`${RES}/mipmap-mdpi/ic_launcher_${layer}`)
      .extractChannel('alpha')
      .raw()
      .toBuffer();
    const fromCenter = at =>
      Math.hypot((at % 108) - 53.5, Math.floor(at / 108) - 53.5);
    const reach = Math.max(
      ...Array.from(alphas, (alpha, at) => (alpha ? fromCenter(at) : 0)),
    );
    expect(reach).toBeGreaterThan(24);
    expect(reach).toBeLessThan(33);
  },
);

test.each(['icon', 'icon-dark', 'icon-tinted'])(
  'the iOS %s is 1024 wide, with no alpha',
  async name => {
    expect(
      await picture(`${XCASSETS}/AppIcon.appiconset/${name}`).metadata(),
    ).toMatchObject({
      ...square(1024),
      hasAlpha: false,
    });
  },
);

test.each([2, 3])('iOS has the launch logo at %dx', async scale => {
  expect(
    await picture(`${XCASSETS}/LaunchLogo.imageset/logo@${scale}x`).metadata(),
  ).toMatchObject(square(288 * scale));
});
