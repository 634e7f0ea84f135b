export class FakeMap {}
