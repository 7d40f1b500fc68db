import { useState, type ReactElement } from 'react';
import { MainButton } from '../../components/buttons';
import { Card } from '../../components/card';
import { TextField } from '../../components/text-field';
import { account } from '../../services/account';

export function SignInScreen(): ReactElement {
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  return (
    <Card title="Sign in">
      <TextField label="E-mail" value={email} onChangeText={setEmail} />
      <TextField label="Password" value={password} onChangeText={setPassword} secureTextEntry />
      <MainButton
        label="Sign in"
        onPress={() => account.signIn(location.origin, '/auth/login', { email, password })}
      />
    </Card>
  );
}
