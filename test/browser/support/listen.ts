import { expect, type Page } from '@playwright/test';

/** Taps what the page sends to its speakers from now on. */
export async function listenTo(page: Page) {
  const taps = await page.evaluateHandle(() => {
    const analysers = [];
    const { connect } = AudioNode.prototype;
    AudioNode.prototype.connect = function (target) {
      if (target instanceof AudioDestinationNode) {
        analysers.push(new AnalyserNode(this.context, { fftSize: 32768 }));
        connect.call(this, analysers.at(-1));
      }
      return connect.call(this, target);
    };
    return analysers;
  });

  const peak = () =>
    taps.evaluate(analysers =>
      analysers.reduce((loudest, analyser) => {
        const samples = new Float32Array(analyser.fftSize);
        analyser.getFloatTimeDomainData(samples);
        return Math.max(loudest, ...samples);
      }, 0)
    );

  return {
    expectLoud: () => expect.poll(peak).toBeGreaterThan(0.8),
    expectSilent: () => expect.poll(peak).toBe(0),
  };
}
