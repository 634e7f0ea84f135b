export class FakeFileShare {}
