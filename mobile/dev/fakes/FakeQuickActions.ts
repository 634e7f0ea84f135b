export class FakeQuickActions {}
