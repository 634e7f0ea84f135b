export class FakeContacts {}
