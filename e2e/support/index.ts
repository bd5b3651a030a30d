export { createApiClient, getApiUrl } from './api';
export { pickFile, type TestFile } from './documents';
export { expect, test } from './fixtures';
export { longPressAndDrag, pinch, startLongPress } from './gestures';
export { readMail, readMailedCode } from './mail';
export { screenshotTest } from './screenshotFixtures';
export { addMembers, createFriendship } from './teams';
export { createUniqueEmail, createUser, signInSeededUser, type TestUser } from './users';
