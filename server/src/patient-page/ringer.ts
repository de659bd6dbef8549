const RING_EVERY_MS = 3000;
const TONE_HZ = 450;

let repeat: number | undefined;
let speaker: AudioContext | undefined;

function ringOnce(): void {
  navigator.vibrate?.([400, 200, 400]);
  speaker ??= new AudioContext();
  // A browser keeps a page silent until it has been touched.
  void speaker.resume();
  if (speaker.state !== 'running') return;
  const tone = new OscillatorNode(speaker, { frequency: TONE_HZ });
  tone.connect(new GainNode(speaker, { gain: 0.2 })).connect(speaker.destination);
  tone.start();
  tone.stop(speaker.currentTime + 1);
}

export function setRinging(ringing: boolean): void {
  if (ringing && repeat === undefined) {
    repeat = window.setInterval(ringOnce, RING_EVERY_MS);
    ringOnce();
  } else if (!ringing) {
    clearInterval(repeat);
    repeat = undefined;
  }
}
