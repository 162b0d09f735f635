/** For each path parameter in the contract, the id of something that belongs to these owners. */
export async function createOwnedIds(_world, { employee }) {
  return {
    lineId: employee.line.id,
  };
}
