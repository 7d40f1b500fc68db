FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN node scripts/ready.js server web \
  && npm pack --pack-destination /tmp \
  && npm install --global --prefix /opt/dispatch /tmp/container-service-dispatch-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/dispatch /opt/dispatch
ENV PATH=/opt/dispatch/bin:$PATH NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
RUN install --directory --owner node --group node /data
USER node
VOLUME /data
EXPOSE 3000
ENTRYPOINT ["container-dispatch"]
CMD ["serve"]
