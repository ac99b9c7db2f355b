import { createTestAdmin, createTestFolder, createTestUser, grantFolderAccess } from './test-server';

/** A company with an admin and one folder, "Photos" in the project "Town hall". */
export async function createTestCompany() {
  const admin = await createTestAdmin();
  return { admin, folder: await createTestFolder(admin) };
}

export async function createFolderMember(admin, folder, level) {
  const member = await createTestUser(admin);
  await grantFolderAccess(admin, member, folder, level);
  return member;
}
