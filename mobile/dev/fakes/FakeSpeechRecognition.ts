export class FakeSpeechRecognition {}
