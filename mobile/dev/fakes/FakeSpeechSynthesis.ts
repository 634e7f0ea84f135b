export class FakeSpeechSynthesis {}
