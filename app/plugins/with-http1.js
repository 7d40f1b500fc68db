const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

const PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';

const FACTORY = `    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder(applicationContext)
        .protocols(listOf(okhttp3.Protocol.HTTP_1_1))
        .build()
    }`;

// Over HTTP/2, an abort ends only the stream. With no socket timeouts, every later request would go
// into the same dead connection. Over HTTP/1.1, an abort closes the socket.
module.exports = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FACTORY,
      tag: 'http1',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });
