/** Runs in the page, which has a PNG decoder. Each position is the middle of the matching pixels. */
async function measure({ shots, colour }) {
  const [pinned, bare] = await Promise.all(
    shots.map(async (base64) => {
      const bytes = Uint8Array.from(atob(base64), (c) => c.charCodeAt(0));
      const picture = await createImageBitmap(new Blob([bytes]));
      const { width, height } = picture;
      const canvas = new OffscreenCanvas(width, height).getContext('2d');
      canvas.drawImage(picture, 0, 0);
      return canvas.getImageData(0, 0, width, height);
    }),
  );
  const near = (at, levels) =>
    [0, 1, 2].every(
      (each) => Math.abs(bare.data[at + each] - levels[each]) < 60,
    );
  function middleOf(matches) {
    const [xs, ys] = [[], []];
    for (let pixel = 0; pixel < bare.width * bare.height; pixel++) {
      if (!matches(pixel * 4)) continue;
      xs.push(pixel % bare.width);
      ys.push(Math.floor(pixel / bare.width));
    }
    return [xs, ys].map((all) => {
      all.sort((a, b) => a - b);
      return (all[0] + all.at(-1)) / 2;
    });
  }
  const dot = middleOf((at) => near(at, colour));
  const pin = middleOf((at) => !near(at, pinned.data.subarray(at, at + 3)));
  return Math.hypot(dot[0] - pin[0], dot[1] - pin[1]);
}

/** From screenshots alone: px between the only pin in view and the printed dot of this colour. NaN while either is unseen. */
export async function pinMissPx(page, colour) {
  const clip = await page.getByTestId('script-window').boundingBox();
  const pinned = await page.screenshot({ clip });
  const bare = await page.screenshot({
    clip,
    style: '[aria-label^="Pin for cue"] { opacity: 0 !important }',
  });
  const shots = [pinned, bare].map((shot) => shot.toString('base64'));
  return page.evaluate(measure, { shots, colour });
}
