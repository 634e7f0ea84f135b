export class FakeDatePicker {}
