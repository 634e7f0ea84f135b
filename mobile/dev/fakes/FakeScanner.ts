export class FakeScanner {}
