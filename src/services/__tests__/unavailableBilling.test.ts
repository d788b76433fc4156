import { unavailableBilling } from '../unavailableBilling';

it('reports no products', async () => {
  expect(await unavailableBilling.getProducts()).toEqual([]);
});

it('rejects a purchase', async () => {
  await expect(unavailableBilling.purchase('monthly')).rejects.toThrow('no store adapter');
});
