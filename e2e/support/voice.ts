import type { Phone } from './Phone';

/** Presses the record button and keeps it held while the stand-in speaks `speechTranscript`. */
export async function holdRecordButton(phone: Phone, speechTranscript: string) {
  await phone.getControl('Start recording').hover();
  await phone.changeSettings({ speechTranscript });
  await phone.page.mouse.down();
  await phone.expectText(/^5\d s left$/);
}

export async function recordTranscript(phone: Phone, speechTranscript: string) {
  await holdRecordButton(phone, speechTranscript);
  await phone.page.mouse.up();
}
