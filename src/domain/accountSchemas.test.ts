import { emailSchema } from './accountSchemas';

test('an address in full-width characters is accepted in ASCII', () => {
  expect(emailSchema.parse({ email: 'ａｄｍｉｎ＠ｓｅｋｉｍａｐ．ｅｘａｍｐｌｅ' })).toEqual({
    email: 'admin@sekimap.example',
  });
});

test('an address whose domain has no dot is refused', () => {
  const { error } = emailSchema.safeParse({ email: 'first.last@sekimap' });

  expect(error?.issues).toMatchObject([{ message: 'auth.validation.email' }]);
});
