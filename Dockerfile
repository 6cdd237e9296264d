FROM node:20-bookworm-slim AS build
ENV EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 TURBO_TELEMETRY_DISABLED=1
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp && mv /tmp/florin-*.tgz /tmp/florin.tgz

FROM node:20-bookworm-slim
WORKDIR /opt/florin
COPY --from=build /tmp/florin.tgz .
RUN echo '{}' > package.json \
  && npm install ./florin.tgz \
  && npm cache clean --force \
  && install -d -o node -g node /var/florin/outbox
ENV NODE_ENV=production MODE=live HOST=0.0.0.0 PORT=4000 PATH=/opt/florin/node_modules/.bin:$PATH
USER node
EXPOSE 4000
HEALTHCHECK --start-period=30s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(reply => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["florin"]
CMD ["serve"]
