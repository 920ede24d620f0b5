export class FakeSpeech {}
